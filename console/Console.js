import { useEffect } from 'react';
import { Navigate, NavLink, Route, Routes, useLocation } from 'react-router';
import Mark from '../src/assets/mark.svg';
import { signOut } from './api.js';
import Button from './components/Button.js';
import Loaded from './components/Loaded.js';
import CodeHistory from './pages/CodeHistory.js';
import Count from './pages/Count.js';
import Counts from './pages/Counts.js';
import Deliveries from './pages/Deliveries.js';
import Delivery from './pages/Delivery.js';
import DeliveryFile from './pages/DeliveryFile.js';
import Devices from './pages/Devices.js';
import Epcis from './pages/Epcis.js';
import EventDetail from './pages/EventDetail.js';
import Events from './pages/Events.js';
import Invitation from './pages/Invitation.js';
import Invitations from './pages/Invitations.js';
import LabelBatch from './pages/LabelBatch.js';
import Labels from './pages/Labels.js';
import Locations from './pages/Locations.js';
import Lots from './pages/Lots.js';
import PackingList from './pages/PackingList.js';
import Partners from './pages/Partners.js';
import PickList from './pages/PickList.js';
import PickLists from './pages/PickLists.js';
import Products from './pages/Products.js';
import Settings from './pages/Settings.js';
import Stock from './pages/Stock.js';
import Totals from './pages/Totals.js';
import Users from './pages/Users.js';
import { useQuery } from './queries.js';
import { refresh } from './refresh.js';

const GOODS = [
  { path: '/events', title: 'Events', Component: Events },
  { path: '/events/:id', Component: EventDetail },
  { path: '/events/:id/packing-list', Component: PackingList },
  { path: '/stock', title: 'Stock', Component: Stock },
  { path: '/totals', title: 'Totals', Component: Totals },
  { path: '/lots', title: 'Lots', Component: Lots },
  { path: '/counts', title: 'Counts', Component: Counts },
  { path: '/counts/:id', Component: Count },
  { path: '/history', title: 'Code history', Component: CodeHistory },
  { path: '/deliveries', title: 'Deliveries', Component: Deliveries },
  { path: '/deliveries/:id', Component: Delivery },
  { path: '/deliveries/files/:id', Component: DeliveryFile },
  { path: '/picking', title: 'Picking lists', Component: PickLists },
  { path: '/picking/:id', Component: PickList },
  { path: '/labels', title: 'Labels', Component: Labels },
  { path: '/labels/:id', Component: LabelBatch },
];

const COMPANY = [
  { path: '/products', title: 'Products', Component: Products },
  { path: '/partners', title: 'Partners', Component: Partners },
  { path: '/locations', title: 'Locations', Component: Locations },
  { path: '/users', title: 'Users', Component: Users },
  { path: '/invitations', title: 'Invitations', Component: Invitations },
  { path: '/invitations/:id', Component: Invitation },
  { path: '/devices', title: 'Devices', Component: Devices },
  { path: '/epcis', title: 'EPCIS', Component: Epcis },
  { path: '/settings', title: 'Settings', Component: Settings },
];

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
        <Routes>
          {[...GOODS, ...COMPANY].map(({ path, Component }) => (
            <Route key={path} path={path} Component={Component} />
          ))}
          <Route path="*" element={<Navigate to="/events" replace />} />
        </Routes>
      </main>
    </>
  );
}
