import type { LabReport, LabReportSummary, LabTrend } from '@portal/contract/lab-results';
import { routes } from '@portal/contract/route-table';
import { usePagedRouteQuery, useRouteQuery, type PagedQuery } from '../../api/use-route-query';
import { useSelectedProfile } from '../../session/profile-context';
import type { ViewableQuery } from '../../ui/query-view';

export function useLabReports(): PagedQuery<LabReportSummary> {
  const params = { profileId: useSelectedProfile().id };
  return usePagedRouteQuery(routes.listLabReports, { params, query: {} }, { isPersisted: true });
}

export function useLabReport(reportId: string): ViewableQuery<LabReport> {
  const params = { profileId: useSelectedProfile().id, reportId };
  return useRouteQuery(routes.getLabReport, { params }, { isPersisted: true });
}

export function useLabTrend(valueId: string): ViewableQuery<LabTrend> {
  const params = { profileId: useSelectedProfile().id, valueId };
  return useRouteQuery(routes.getLabTrend, { params }, { isPersisted: true });
}
