export { BadgesScreen as default } from '../../../../features/quizzes/badges-screen';
