import { createRoot } from 'react-dom/client';
import { HashRouter } from 'react-router';
import '../web/fonts.css';
import SessionEnded from './components/SessionEnded.js';
import Console from './Console.js';
import SignIn from './pages/SignIn.js';
import { sessionToken } from './session.js';
import './styles/base.css';
import './styles/layout.css';
import './styles/controls.css';
import './styles/tables.css';
import { applyTheme } from './theme.js';

applyTheme();

createRoot(document.getElementById('root')).render(
  <HashRouter>
    {sessionToken() ? <Console /> : <SignIn />}
    <SessionEnded />
  </HashRouter>,
);
