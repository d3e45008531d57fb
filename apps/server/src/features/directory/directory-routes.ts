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
import { importDoctors, importHospitals, importUnits } from './import-directory.ts';

export function registerDirectoryRoutes(router: Router, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  router.addRoute(routes.listHospitals, ({ query }) => listHospitals(database, query));
  router.addRoute(routes.getHospital, ({ params }) => getHospital(database, params.hospitalId));
  router.addRoute(routes.listUnits, ({ query }) => listUnits(database, query));
  router.addRoute(routes.getUnit, ({ params }) => getUnit(database, params.unitId));
  router.addRoute(routes.listVideoUnits, () => listVideoUnits(database));
  router.addRoute(routes.listDoctors, ({ query }) => listDoctors(database, query));
  router.addRoute(routes.getDoctor, ({ params }) => getDoctor(database, params.doctorId));

  router.addImportRoute(routes.importHospitals, (rows) => importHospitals(dependencies, rows));
  router.addImportRoute(routes.importUnits, (rows) => importUnits(database, rows));
  router.addImportRoute(routes.importDoctors, (rows) => importDoctors(database, rows));
}
