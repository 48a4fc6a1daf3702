/** Makes the server look like one of a later version to a phone, by renaming part of what passes between them. */
const LATER_NAMES = [
  // A type of entry, a field of entries and a field of dogs.
  ['"walk"', '"zoomies"'],
  ['"tapId"', '"outing"'],
  ['"houseTrained"', '"neutered"'],
];

function translate(body, [from, to]) {
  if (!body) return body;
  return JSON.parse(LATER_NAMES.reduce((text, names) => text.replaceAll(names[from], names[to]), JSON.stringify(body)));
}

/** It also has toys, a kind of record that is kept in the returned map. */
export function facesLaterServer(phone) {
  const toys = new Map();
  phone.intercept = async (request) => {
    if (request.path.includes('/toys/')) {
      toys.set(request.body.id, request.body);
      return { status: 200, body: request.body };
    }
    const response = await phone.world.deliver({ ...request, body: translate(request.body, [1, 0]) });
    const body = translate(response.body, [0, 1]);
    return { ...response, body: body?.cursor ? { ...body, toys: [...toys.values()], tips: ['Be patient'] } : body };
  };
  return toys;
}
