import { mountRoot } from '../mountRoot';
import { CompassControls } from './CompassControls';
import { DeviceOutput } from './DeviceOutput';
import { NotificationList } from './NotificationList';
import { PhoneControls } from './PhoneControls';
import { ServerControls } from './ServerControls';

mountRoot(
  <>
    <iframe title="Farol" src={`phone.html${window.location.search}`} />
    <aside>
      <h1>
        Farol preview{' '}
        <mark>
          {import.meta.env.VITE_IS_LIVE === 'true'
            ? 'Live data'
            : 'Sample data'}
        </mark>
      </h1>
      <NotificationList />
      <ServerControls />
      <PhoneControls />
      <CompassControls />
      <DeviceOutput />
    </aside>
  </>,
);
