import { PASSING_SCORE, type QuizResult, type ReviewedQuestion } from '@portal/contract/quizzes';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { closeScreen, returnToTab } from '../../navigation/open-screen';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { DetailRow } from '../../ui/detail-row';
import { IconTile } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListGroup, ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { StatusBadge } from '../../ui/status-badge';
import { SPACING } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import { BadgeMedal } from './badge-medal';

function ScoreCard({ result }: { result: QuizResult }): ReactNode {
  const { t } = useTranslation();
  const { score, passed, correctCount, questions } = result;
  const percentage = t('quizzes.score', { score });
  const outcome = t(passed ? 'quizzes.passed' : 'quizzes.notPassed');
  useAnnouncement(`${outcome}. ${percentage}`);

  return (
    <Card style={styles.score}>
      <IconTile
        icon={passed ? CircleCheck : RotateCcw}
        tone={passed ? 'success' : 'neutral'}
        size={56}
      />
      <AppText variant="title">{percentage}</AppText>
      <AppText variant="bodyStrong" color={passed ? 'success' : 'text'} isCentered>
        {outcome}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('quizzes.correctCount', { correctCount, questionCount: questions.length })}{' '}
        {t('quizzes.passingScore', { score: PASSING_SCORE })}
      </AppText>
    </Card>
  );
}

function AnswerReview({ question }: { question: ReviewedQuestion }): ReactNode {
  const { t } = useTranslation();
  const { text, options, selectedIndex, correctIndex, explanation } = question;
  const isCorrect = selectedIndex === correctIndex;

  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">
        {text}
      </AppText>
      <StatusBadge
        tone={isCorrect ? 'success' : 'danger'}
        label={t(isCorrect ? 'quizzes.correct' : 'quizzes.incorrect')}
      />
      <DetailRow label={t('quizzes.yourAnswer')} value={options[selectedIndex] ?? ''} />
      {!isCorrect && (
        <DetailRow label={t('quizzes.correctAnswer')} value={options[correctIndex] ?? ''} />
      )}
      {explanation ? <AppText variant="caption">{explanation}</AppText> : null}
    </Card>
  );
}

interface QuizResultScreenProps {
  result: QuizResult;
  onRestart: () => void;
}

export function QuizResultScreen({ result, onRestart }: QuizResultScreenProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen
      title={t('quizzes.resultTitle')}
      footer={
        <Row gap="sm" isWrapping>
          <Button
            variant="secondary"
            label={t('quizzes.restart')}
            style={styles.action}
            onPress={onRestart}
          />
          <Button label={t('common.done')} style={styles.action} onPress={closeScreen} />
        </Row>
      }
    >
      <ScoreCard result={result} />

      {result.newBadges.length > 0 && (
        <ListGroup>
          {result.newBadges.map((badge) => (
            <ListRow
              key={badge.id}
              leading={<BadgeMedal badge={badge} />}
              title={badge.name}
              subtitle={t('quizzes.newBadge')}
              onPress={() => returnToTab('/quizzes/badges')}
            />
          ))}
        </ListGroup>
      )}

      <Section title={t('quizzes.review')}>
        {result.questions.map((question, index) => (
          <AnswerReview key={index} question={question} />
        ))}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  score: { alignItems: 'center', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
