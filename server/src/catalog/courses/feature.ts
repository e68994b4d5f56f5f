import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { myCourses, setMyCourses } from './my-courses';

export const coursesFeature: Feature = {
  routes: [
    route('GET /me/courses', ({ services, student }) => myCourses(services, student)),
    route('PUT /me/courses', ({ services, student, body }) => setMyCourses(services, student, body.text)),
  ],
};
