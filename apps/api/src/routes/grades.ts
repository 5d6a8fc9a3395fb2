import { createGrade, getGrade, listGrades } from '@tcscan/contracts/grades';
import { route, type Route } from '../plugins/route';
import type { Services } from '../services';

export function gradeRoutes({ grades }: Services): Route[] {
  return [
    route(createGrade, ({ user, body }) => grades.submit(user, body)),
    route(getGrade, ({ user, params }) => grades.get(user, params.id)),
    route(listGrades, ({ user, query }) => grades.list(user, query)),
  ];
}
