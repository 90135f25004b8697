import {network} from './phone/network'

export const roadEvent = (title, fields = {}) => ({
  id: title,
  kind: 'roadwork',
  title,
  description: `Opis: ${title}`,
  lat: 44.8,
  lon: 20.4,
  validFrom: null,
  validTo: null,
  waitCarMin: null,
  waitTruckMin: null,
  updatedAt: '2027-03-05T08:30:00Z',
  ...fields,
})

/** Answers with these events in place of the demo's, which other tests share. */
export function serveEvents(events) {
  network.intercept = (path) =>
    path === '/api/road-events' ? new Response(JSON.stringify(events)) : null
}
