import type es from '../es/location';

export default {
  capture: 'Capture location',
  recapture: 'Capture again',
  placeManually: 'Place pin manually',
  confirm: 'Confirm location',
  saved: 'Location saved',
  map: 'Map of the property',
  noMap: 'No map is available. The coordinates are saved all the same.',
  empty: {
    title: 'No location yet',
    message: 'Stand in front of the property, under open sky. GPS works without signal.',
    readOnlyMessage: 'It appears here once the appraiser captures it.',
  },
  capturing: {
    searching: 'Looking for a GPS signal',
    improving: 'Improving accuracy',
    secondsLeft: '{{seconds}} s',
    useReading: 'Use this reading',
  },
  accuracy: 'Accuracy ±{{meters}} m',
  accuracyUnknown: 'Accuracy unknown',
  unconfirmed: 'Not confirmed',
  source: {
    gps: 'GPS',
    adjusted: 'Adjusted',
    manual: 'Manual',
  },
  placeHint: 'Tap the map where the property is.',
  adjustHint: 'Drag the pin, or move it {{meters}} m with the arrows.',
  adjustHintWithoutMap: 'Each arrow moves the pin {{meters}} m.',
  nudge: {
    north: 'Move north',
    south: 'Move south',
    west: 'Move west',
    east: 'Move east',
  },
  problem: {
    denied: {
      title: 'Lindero has no location permission',
      message:
        'The bank needs the property’s coordinates. Allow access in Settings, or place the pin yourself and it will be flagged as manual.',
    },
    services_off: {
      title: 'The phone’s location is turned off',
      message: 'Turn it on in the phone’s quick or privacy settings, then capture again.',
    },
    approximate: {
      title: 'Only approximate location is allowed',
      message:
        'It can be kilometers off. Turn on precise location in Settings, then capture again.',
    },
    timeout: {
      title: 'No GPS signal in {{seconds}} seconds',
      message: 'Move into the open and capture again, or place the pin yourself.',
    },
    failed: {
      title: 'The GPS didn’t respond',
      message: 'Capture again, or place the pin yourself.',
    },
  },
  warning: {
    lowAccuracy: 'Low accuracy: the margin of error is over {{meters}} m.',
    outsideCountry: 'The pin is outside the bank’s country.',
    mocked: 'The reading came from a mock location app.',
  },
  coordinates: {
    title: 'Enter coordinates',
    lat: 'Latitude',
    lng: 'Longitude',
    hint: 'In decimal degrees. South and west take a minus sign. You can paste both into Latitude.',
    invalid: 'Enter a number from -{{limit}} to {{limit}}',
    apply: 'Place pin',
  },
} satisfies typeof es;
