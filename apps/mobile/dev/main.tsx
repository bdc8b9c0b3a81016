import '@fontsource-variable/inter/opsz.css';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import './preview.css';
import { PreviewFrame } from './PreviewFrame';
import { previewServices } from './previewServices';
import { previewStore } from './previewStore';

// Playwright controls the simulated phone through this global.
Object.assign(window, { previewStore });

createRoot(document.getElementById('root')!).render(
  <PreviewFrame>
    <App services={previewServices} />
  </PreviewFrame>,
);
