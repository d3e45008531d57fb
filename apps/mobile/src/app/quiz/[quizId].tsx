export { QuizScreen as default } from '../../features/quizzes/quiz-screen';
