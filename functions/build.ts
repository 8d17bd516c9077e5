import {buildFunctions} from './bundler';

void buildFunctions();
