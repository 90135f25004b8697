import type {DataProvider} from 'react-admin'

import {call, withQuery} from './api'

const pathOf = (resource: string): string =>
  ['activity', 'history'].includes(resource) ? `/${resource}` : `/content/${resource}/items`

const unused = (): never => {
  throw new Error('Writes carry a version and can conflict, so each screen makes its own.')
}

/** Feeds react-admin's lists. */
export const dataProvider: DataProvider = {
  getList: (resource, {pagination, filter}) =>
    call('GET', withQuery(pathOf(resource), {...pagination, ...filter})),
  getOne: unused,
  getMany: unused,
  getManyReference: unused,
  create: unused,
  update: unused,
  updateMany: unused,
  delete: unused,
  deleteMany: unused,
}
