import './constants/unistyles';
import './lib/common/no-eval';

import { registerRootComponent } from 'expo';

import { Root } from './app/root';
import { startServices } from './app/services';

startServices();
registerRootComponent(Root);
