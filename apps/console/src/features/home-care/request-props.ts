import type { RouteOutput } from '@portal/contract/route';
import type { routes } from '@portal/contract/route-table';

export interface RequestProps {
  request: RouteOutput<typeof routes.getHomeCareRequestAsBackOffice>;
}
