export { ArticleScreen as default } from '../../../../features/library/article-screen';
