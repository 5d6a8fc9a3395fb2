const user = {
  id: 'u1',
  email: 'user@example.com',
  displayName: 'User',
  tier: 'free',
  role: 'user',
  freeGradesUsed: 0,
  currency: 'USD',
  defaultBuyPct: 60,
  createdAt: '2026-01-01T00:00:00.000Z',
};

function candidate(id, confidence, market = 10) {
  const card = {
    id,
    printingId: id,
    game: 'pokemon',
    setCode: 'AH',
    setName: 'Amber Horizons',
    number: '7',
    name: `Card ${id}`,
    variant: 'Normal',
    artNote: '',
    language: 'en',
    imageUrl: `/api/v1/pictures/${id}`,
    releaseDate: null,
    sample: true,
  };
  const prices =
    market === null ? [] : [{ cardId: id, condition: 'NM', market, low: null, date: '2026-01-01' }];
  return { confidence, card, prices, otherVariants: [] };
}

const scanReply = (candidates, failure = null) => ({
  scanId: 's1',
  twinCount: 1,
  failure,
  candidates,
  seen: { number: null, language: null, edition: null, finish: null, slab: null },
  difference: null,
  corners: null,
  severalCards: false,
  certHeldIn: [],
});

module.exports = { user, candidate, scanReply };
