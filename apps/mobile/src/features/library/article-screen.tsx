import { parseArticleBody, type ArticleBlock } from '@portal/contract/article-body';
import type { Article } from '@portal/contract/library';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { AppText } from '../../ui/app-text';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListGroup } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { SPACING } from '../../ui/theme';
import { QuizRow } from '../quizzes/quiz-row';
import { useArticle } from './library-queries';
import { getTopicAppearance } from './topic-appearance';

function BodyBlock({ type, text }: ArticleBlock): ReactNode {
  switch (type) {
    case 'heading':
      return (
        <AppText variant="subheading" style={styles.heading}>
          {text}
        </AppText>
      );
    case 'listItem':
      return (
        <Row style={styles.listItem}>
          <AppText aria-hidden variant="bodyStrong" color="brand" style={styles.bullet}>
            •
          </AppText>
          <AppText selectable>{text}</AppText>
        </Row>
      );
    case 'paragraph':
      return <AppText selectable>{text}</AppText>;
  }
}

function ArticleContent({ article }: { article: Article }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <>
      <Column gap="sm">
        <AppText variant="title">{article.title}</AppText>
        <Row gap="sm">
          <IconTile {...getTopicAppearance(article.topic)} size={32} />
          <AppText variant="caption" color="textSecondary">
            {`${article.topic} · ${formatDate(article.publishedDate)}`}
          </AppText>
        </Row>
      </Column>
      {article.notice ? <Notice message={article.notice} /> : null}

      <Column gap="md">
        {parseArticleBody(article.body).map((block, index) => (
          <BodyBlock key={index} {...block} />
        ))}
      </Column>
      <AppText variant="caption" color="textSecondary">
        {t('library.disclaimer')}
      </AppText>

      {article.quizzes.length > 0 && (
        <Section title={t('library.relatedQuizzes')}>
          <ListGroup>
            {article.quizzes.map((quiz) => (
              <QuizRow key={quiz.id} quiz={quiz} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

export function ArticleScreen(): ReactNode {
  const { t } = useTranslation();
  const { articleId } = useLocalSearchParams<{ articleId: string }>();
  const query = useArticle(articleId);

  return (
    <Screen title={t('library.title')} onRefresh={query.refetch}>
      <QueryView query={query}>{(article) => <ArticleContent article={article} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.md },
  listItem: { alignItems: 'flex-start' },
  bullet: { flexShrink: 0 },
});
