import { registerRootComponent } from 'expo';

import './preview.css';
import { previewApi } from './controls/previewApi';
import { Preview } from './Preview';

window.previewApi = previewApi;
registerRootComponent(Preview);
