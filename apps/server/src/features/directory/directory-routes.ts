import { routes } from '@portal/contract/route-table';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import {
  getDoctor,
  getHospital,
  getUnit,
  listDoctors,
  listHospitals,
  listUnits,
  listVideoUnits,
} from './directory-repository.ts';

export function registerDirectoryRoutes(router: Router, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  router.addRoute(routes.listHospitals, ({ query }) => listHospitals(database, query));
  router.addRoute(routes.getHospital, ({ params }) => getHospital(database, params.hospitalId));
  router.addRoute(routes.listUnits, ({ session, query }) =>
    listUnits(database, session.userId, query),
  );
  router.addRoute(routes.getUnit, ({ session, params }) =>
    getUnit(database, session.userId, params.unitId),
  );
  router.addRoute(routes.listVideoUnits, ({ session }) => listVideoUnits(database, session.userId));
  router.addRoute(routes.listDoctors, ({ session, query }) =>
    listDoctors(database, session.userId, query),
  );
  router.addRoute(routes.getDoctor, ({ session, params }) =>
    getDoctor(database, session.userId, params.doctorId),
  );
}
