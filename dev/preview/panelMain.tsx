import { createRoot } from 'react-dom/client';
import { ControlPanel } from './panel/ControlPanel';

createRoot(document.getElementById('panel') as HTMLElement).render(<ControlPanel />);
