/** Dark enough that white text keeps a 4.5:1 contrast over a white camera image. */
export const CAMERA_SCRIM = 'rgba(17, 24, 39, 0.72)';
