import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import '../web/fonts.css';
import SessionEnded from './pages/signIn/SessionEnded.js';
import SignIn from './pages/signIn/SignIn.js';
import { router } from './router.js';
import { sessionToken } from './session.js';
import './styles/base.css';
import './styles/layout.css';
import './styles/controls.css';
import './styles/tables.css';
import { applyTheme } from './theme.js';

applyTheme();

createRoot(document.getElementById('root')).render(
  <>
    {sessionToken() ? <RouterProvider router={router} /> : <SignIn />}
    <SessionEnded />
  </>,
);
