import {SMALL_VIEWPORT} from '../support/browser';

export const DEVICES = {
  '320x568': {viewport: SMALL_VIEWPORT},
  '412x915': {viewport: {width: 412, height: 915}},
  '320x568-text200': {viewport: SMALL_VIEWPORT, textScale: 2},
};
