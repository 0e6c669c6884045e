import {createRoot} from 'react-dom/client';
import {App} from '../src/App';
import {preventFlings} from '../web/shared/preventFlings';
import {createStandInServices} from './createStandInServices';

const query = new URLSearchParams(location.search);
const services = createStandInServices(query);

if (query.has('sample') || query.has('pro') || query.has('theme')) {
  const {seedStorage} = await import('./sampleData/seedStorage');
  await seedStorage(query);
}

preventFlings();
createRoot(document.getElementById('root')!).render(
  <App services={services} />,
);
