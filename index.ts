import './constants/unistyles';

import { registerRootComponent } from 'expo';

import { Root } from './app/root';
import { startServices } from './app/services';

startServices();
registerRootComponent(Root);
