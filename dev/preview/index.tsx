import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';

import { openPreviewServices } from './openPreviewServices';
import { SwitchPanel } from './SwitchPanel';
import { Launcher } from '../../app/src/Launcher';

registerRootComponent(() => (
  <div className="stage">
    <div className="phone">
      <Launcher openServices={openPreviewServices} />
    </div>
    <SwitchPanel />
  </div>
));
