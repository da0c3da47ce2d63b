export {exportWebBuild as default} from './webBuild';
