const HOUR = 3_600_000;
const DAY = 24 * HOUR;

export const TOWNS = {
  Porto: {lat: 41.1496, lng: -8.611, countryCode: 'PT'},
  Lisbon: {lat: 38.7223, lng: -9.1393, countryCode: 'PT'},
  Berlin: {lat: 52.52, lng: 13.405, countryCode: 'DE'},
  Kyoto: {lat: 35.0116, lng: 135.7681, countryCode: 'JP'},
};

export const aVisit = (town, from, hours, more = {}) => ({
  start: Date.parse(from),
  end: Date.parse(from) + hours * HOUR,
  at: TOWNS[town],
  ...more,
});

/** From 14:00 UTC, so that each covers three in the morning in all the towns. */
export const nightsIn = (town, firstDate, count) =>
  Array.from({length: count}, (_, night) =>
    aVisit(
      town,
      new Date(Date.parse(`${firstDate}T14:00Z`) + night * DAY).toISOString(),
      16,
    ),
  );

/** Northwards, with a position at each third of the way. */
export function aJourney(
  town,
  from,
  {metres = 4000, minutes = 60, way = 'WALKING', fixes = 2} = {},
) {
  const {lat, lng} = TOWNS[town];
  const start = Date.parse(from);
  const [first, ...rest] = [0, 1, 2, 3].map(third => ({
    lat: Number((lat + third / 100).toFixed(4)),
    lng,
    minute: (third * minutes) / 3,
  }));
  const end = start + minutes * 60_000;
  return {
    start,
    end,
    metres,
    way,
    from: first,
    to: rest[2],
    path: rest.slice(0, fixes),
  };
}

const iso = ms => new Date(ms).toISOString();

const onPhone = (segments, forms) =>
  segments.flatMap(one => {
    const span = {startTime: iso(one.start), endTime: iso(one.end)};
    if (one.at) {
      const topCandidate = {
        placeLocation: forms.place(one.at),
        semanticType: 'HOME',
      };
      return {
        ...span,
        visit: {hierarchyLevel: forms.value(one.level ?? 0), topCandidate},
      };
    }
    const activity = {
      start: forms.place(one.from),
      end: forms.place(one.to),
      distanceMeters: forms.value(one.metres),
      topCandidate: {type: forms.value(one.way)},
    };
    const timelinePath = one.path.map(fix => forms.fix(fix, one.start));
    return [
      {...span, activity},
      {...span, timelinePath},
    ];
  });

export const androidTimeline = segments => ({
  semanticSegments: onPhone(segments, {
    value: value => value,
    place: ({lat, lng}) => ({latLng: `${lat}°, ${lng}°`}),
    fix: ({lat, lng, minute}, start) => ({
      point: `${lat}°, ${lng}°`,
      time: iso(start + minute * 60_000),
    }),
  }),
  rawSignals: [{wifiScan: {}}],
});

export const iosTimeline = segments =>
  onPhone(segments, {
    value: value => `${value}`.toLowerCase(),
    place: ({lat, lng}) => `geo:${lat},${lng}`,
    fix: ({lat, lng, minute}) => ({
      point: `geo:${lat},${lng}`,
      durationMinutesOffsetFromStartTime: `${minute}`,
    }),
  });

export function takeoutMonth(segments) {
  const e7 = degrees => Math.round(degrees * 1e7);
  const place = ({lat, lng}) => ({
    latitudeE7: e7(lat),
    longitudeE7: e7(lng) >>> 0,
  });
  return {
    timelineObjects: segments.map(one =>
      one.at
        ? {
            placeVisit: {
              location: {...place(one.at), name: one.name},
              duration: {
                startTimestampMs: `${one.start}`,
                endTimestampMs: `${one.end}`,
              },
            },
          }
        : {
            activitySegment: {
              duration: {
                startTimestamp: iso(one.start),
                endTimestamp: iso(one.end),
              },
              startLocation: place(one.from),
              endLocation: place(one.to),
              distance: one.metres,
              activityType: one.way,
              waypointPath: {
                waypoints: one.path.map(({lat, lng}) => ({
                  latE7: e7(lat),
                  lngE7: e7(lng),
                })),
              },
            },
          },
    ),
  };
}
