import type { Doctor, Hospital, Unit } from '@portal/contract/directory';
import type { Page } from '@portal/contract/pagination';
import { routes } from '@portal/contract/route-table';
import type { UseQueryResult } from '@tanstack/react-query';
import { usePagedRouteQuery, useRouteQuery, type PagedQuery } from '../../api/use-route-query';

export function useHospitals(query: { search?: string } = {}): PagedQuery<Hospital> {
  // Help shows the hospitals' numbers offline.
  return usePagedRouteQuery(routes.listHospitals, { query }, { isPersisted: !query.search });
}

export function useHospital(hospitalId: string): UseQueryResult<Hospital> {
  return useRouteQuery(routes.getHospital, { params: { hospitalId } });
}

export function useUnits(query: { search?: string; hospitalId?: string }): PagedQuery<Unit> {
  return usePagedRouteQuery(routes.listUnits, { query });
}

export function useUnit(unitId: string): UseQueryResult<Unit> {
  return useRouteQuery(routes.getUnit, { params: { unitId } });
}

export function useVideoUnits(): UseQueryResult<Page<{ name: string }>> {
  return useRouteQuery(routes.listVideoUnits, {});
}

export function useDoctors(query: {
  search?: string;
  unitId?: string;
  videoUnitName?: string;
}): PagedQuery<Doctor> {
  return usePagedRouteQuery(routes.listDoctors, { query });
}

export function useDoctor(doctorId: string): UseQueryResult<Doctor> {
  return useRouteQuery(routes.getDoctor, { params: { doctorId } });
}
