/** Makes the server look like one of a later version to a phone, by renaming part of what passes between them. */
const LATER_NAMES = [
  // A type of entry, a field of entries and a field of dogs.
  ['"walk"', '"zoomies"'],
  ['"tapId"', '"outing"'],
  ['"houseTrained"', '"neutered"'],
];

/** Wraps `deliver` so that phones see the second of each pair of names where the server has the first. */
export function translate(deliver, pairs) {
  const rename = (body, from, to) =>
    body && JSON.parse(pairs.reduce((text, names) => text.replaceAll(names[from], names[to]), JSON.stringify(body)));
  return async (request) => {
    const response = await deliver({ ...request, body: rename(request.body, 1, 0) });
    return { ...response, body: rename(response.body, 0, 1) };
  };
}

/** It also has toys, a kind of record that is kept in the returned map. */
export function facesLaterServer(phone) {
  const toys = new Map();
  phone.intercept = async (request) => {
    if (request.path.includes('/toys/')) {
      toys.set(request.body.id, request.body);
      return { status: 200, body: request.body };
    }
    const response = await translate((sent) => phone.world.deliver(sent), LATER_NAMES)(request);
    const { body } = response;
    return { ...response, body: body?.cursor ? { ...body, toys: [...toys.values()], tips: ['Be patient'] } : body };
  };
  return toys;
}
