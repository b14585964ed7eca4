import CodeHistory from './codeHistory/CodeHistory.js';
import Count from './counts/Count.js';
import Counts from './counts/Counts.js';
import Deliveries from './deliveries/Deliveries.js';
import Delivery from './deliveries/Delivery.js';
import DeliveryFile from './deliveries/DeliveryFile.js';
import Devices from './devices/Devices.js';
import Epcis from './Epcis.js';
import EventDetail from './events/EventDetail.js';
import Events from './events/Events.js';
import PackingList from './events/PackingList.js';
import Invitation from './invitations/Invitation.js';
import Invitations from './invitations/Invitations.js';
import LabelBatch from './labels/LabelBatch.js';
import Labels from './labels/Labels.js';
import Locations from './Locations.js';
import Lots from './lots/Lots.js';
import Partners from './Partners.js';
import PickList from './pickLists/PickList.js';
import PickLists from './pickLists/PickLists.js';
import Products from './Products.js';
import Settings from './Settings.js';
import Stock from './Stock.js';
import Totals from './Totals.js';
import Users from './Users.js';

// A page with a title is in the navigation.

export const GOODS = [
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

export const COMPANY = [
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
