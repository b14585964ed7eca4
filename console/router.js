import { createHashRouter, Navigate } from 'react-router';
import Console from './Console.js';
import { COMPANY, GOODS } from './pages/index.js';
import PageFailed from './pages/PageFailed.js';

const PAGES = [
  ...GOODS,
  ...COMPANY,
  { path: '*', element: <Navigate to="/events" replace /> },
];

export const router = createHashRouter([
  {
    Component: Console,
    ErrorBoundary: PageFailed,
    // The inner boundary leaves the navigation in place.
    children: [{ ErrorBoundary: PageFailed, children: PAGES }],
  },
]);
