// A language model wrote the articles and quizzes in this directory. No clinician has reviewed them.

export interface SampleArticle {
  code: string;
  topic: string;
  title: string;
  body: string;
}

interface SampleQuestion {
  question: string;
  options: [string, string, string, string];
  /** From 1 to 4. */
  correctOption: number;
  explanation: string;
}

export interface SampleQuiz {
  articleCode: string;
  title: string;
  questions: SampleQuestion[];
}
