import { useEffect } from 'react';
import { NavLink, Outlet, useLocation } from 'react-router';
import Mark from '../src/assets/mark.svg';
import { signOut } from './api.js';
import Button from './components/Button.js';
import Loaded from './components/Loaded.js';
import { COMPANY, GOODS } from './pages/index.js';
import { useQuery } from './queries.js';
import { refresh } from './refresh.js';

export default function Console() {
  const me = useQuery('/me');
  const { pathname } = useLocation();

  useEffect(() => {
    window.scrollTo(0, 0);
    document
      .querySelector('nav .active')
      ?.scrollIntoView({ inline: 'center', block: 'nearest' });
  }, [pathname, me.data]);

  const linksTo = pages =>
    pages
      .filter(page => page.title)
      .map(({ path, title }) => (
        <NavLink
          key={path}
          to={path}
          onClick={() => path === pathname && refresh()}
        >
          {title}
        </NavLink>
      ));

  if (!me.data) {
    return (
      <main className="band">
        <Loaded query={me} />
      </main>
    );
  }
  return (
    <>
      <header>
        <div className="band masthead">
          <Mark className="mark" aria-hidden />
          <div>
            <strong>{me.data.tenant.name}</strong>
            <small>{me.data.user.name}</small>
          </div>
          <Button look="quiet" onClick={signOut}>
            Sign out
          </Button>
        </div>
        <nav className="band sections">
          <div>{linksTo(GOODS)}</div>
          <div>{linksTo(COMPANY)}</div>
        </nav>
      </header>
      <main className="band stack">
        <Outlet />
      </main>
    </>
  );
}
