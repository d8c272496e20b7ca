import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';

import { openPreviewServices } from './openPreviewServices';
import { SwitchPanel } from './SwitchPanel';
import { Launcher } from '../../app/src/Launcher';

const services = openPreviewServices();

function Phone(): ReactElement {
  return <Launcher services={use(services)} />;
}

registerRootComponent(() => (
  <div className="stage">
    <div className="phone">
      <Suspense>
        <Phone />
      </Suspense>
    </div>
    <SwitchPanel />
  </div>
));
