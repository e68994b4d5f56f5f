import express from 'express';
import { expect, it } from 'vitest';
import { routes } from '../app';
import { mountRoutes } from '../platform/http/mount-routes';
import { openApiDocument } from '../platform/http/openapi';
import { assertInContract } from '../testing/contract';

it('does not start while an endpoint has no handler', () => {
  const allButOne = routes.filter(({ key }) => key !== 'GET /fees');
  expect(() => mountRoutes(express(), {}, allButOne, () => null)).toThrow('GET /fees has 0 handlers');
});

it('describes every status in OpenAPI', () => {
  const { responses } = openApiDocument().paths['/orders'].post;
  expect(Object.keys(responses)).toEqual(
    expect.arrayContaining(['200', '201', '202', '401', '402', '409', '412', '422', '502']),
  );
  expect(JSON.stringify(responses[409])).toContain('item_just_sold');
});

it.each([
  ['a missing field', 200, {}],
  ['a field too many', 200, { ids: [], email: 'a@b.edu' }],
  ['an unlisted status', 201, { ids: [] }],
  ['an unlisted error code', 404, { error: { code: 'own_listing', message: '' } }],
])('fails any test whose reply has %s', (_fault, status, body) => {
  expect(() => assertInContract('GET', '/favourites/ids', { status, body })).toThrow();
});
