import type { Page } from '@portal/contract/pagination';
import type {
  Badge,
  Quiz,
  QuizAttemptInput,
  QuizResult,
  QuizSummary,
} from '@portal/contract/quizzes';
import { routes } from '@portal/contract/route-table';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiAction } from '../../api/use-api-action';
import { usePagedRouteQuery, useRouteQuery, type PagedQuery } from '../../api/use-route-query';
import { useLanguage } from '../../i18n/language-provider';
import type { AsyncAction } from '../../react/use-async-action';

export function useQuizzes(): PagedQuery<QuizSummary> {
  const { language } = useLanguage();
  return usePagedRouteQuery(routes.listQuizzes, { query: { language } });
}

export function useQuiz(quizId: string): UseQueryResult<Quiz> {
  return useRouteQuery(routes.getQuiz, { params: { quizId } }, { gcTime: 0 });
}

export function useBadges(): UseQueryResult<Page<Badge>> {
  const { language } = useLanguage();
  return useRouteQuery(routes.listBadges, { query: { language } }, { isPersisted: true });
}

export function useSubmitAttempt(
  quizId: string,
  onScored: (result: QuizResult) => void,
): AsyncAction<QuizAttemptInput> {
  const { language } = useLanguage();

  return useApiAction({
    change: { topic: 'quizzes' },
    sendRequest: (api, body: QuizAttemptInput) =>
      api.callRoute(routes.submitQuizAttempt, { params: { quizId }, query: { language }, body }),
    onSuccess: (result) => onScored(result),
  });
}
