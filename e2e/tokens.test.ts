import { expect, test } from './support/fixtures';

test('the web keeps its tokens out of storage, out of scripts’ cookies and out of addresses', async ({
  school,
  signIn,
}) => {
  const page = await signIn(school.admin);
  const addresses: string[] = [];
  page.on('request', request => addresses.push(request.url()));
  const signedRequest = page.waitForRequest(request => 'authorization' in request.headers());
  await page.reload();
  const accessToken = (await signedRequest).headers().authorization.replace('Bearer ', '');
  await page.getByRole('navigation').waitFor();

  const cookies = await page.context().cookies();
  expect(cookies).toMatchObject([{ httpOnly: true, sameSite: 'Strict' }]);
  const readable = await page.evaluate(() =>
    JSON.stringify([localStorage, sessionStorage, document.cookie]),
  );
  for (const token of [accessToken, cookies[0].value]) {
    expect([readable, ...addresses].join()).not.toContain(token);
  }
});
