import {App} from '../../App';
import {createBrowserDevice} from './device';
import {mount} from './mount';
import {phoneInAddress} from './switches';

const device = createBrowserDevice(phoneInAddress());

function Root() {
  return <App device={device} />;
}

void mount(Root);
