export { QuizListScreen as default } from '../../../../features/quizzes/quiz-list-screen';
