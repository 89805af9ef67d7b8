export default {
  map: '3D map',
  near: 'Near {{town}}',
  coarseImagery: 'The built-in imagery is coarse up close. Zoom out to see the region.',
  noWebGl: 'The map needs WebGL, which is off or missing here. Everything else still works.',
  scale: {
    km: '{{amount}} km',
    m: '{{amount}} m',
    mi: '{{amount}} mi',
    ft: '{{amount}} ft',
  },
  credits: {
    drawn: '© GeoNames · Natural Earth · NOAA',
    imagery: '© GeoNames · NASA · Natural Earth · NOAA',
    compact: '© GeoNames',
  },
} as const;
