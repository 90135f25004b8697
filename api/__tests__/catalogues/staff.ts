import {appForFile} from '../support/app'

export const STAFF_TOKEN = 'a-token-for-tests-0123456789abcdef'

/** An app with the HTTP import on, and the calls that staff and drivers make of it. */
export async function appWithStaff(options = {}) {
  const app = await appForFile({...options, settings: {staffToken: STAFF_TOKEN}})
  const staff = app.withToken(STAFF_TOKEN)
  const anyFile = {'content-type': 'application/octet-stream'}
  const list = async (name, language = 'en') =>
    (await app.guest.get(`/${name}`, {'accept-language': language})).body
  const put = (path, file, headers?) => staff.put(`/staff/${path}`, file, {...anyFile, ...headers})
  return {
    app,
    list,
    put,
    replace: (name, file, headers?) => put(`${name}?remove=true`, file, headers),
    update: (name, file) => staff.patch(`/staff/${name}`, file, anyFile),
  }
}
