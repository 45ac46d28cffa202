import {createRoot} from 'react-dom/client';
import {DevPage} from './DevPage';
import './page.css';

createRoot(document.getElementById('root')!).render(<DevPage />);
