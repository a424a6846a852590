// The small words that the other lists build sentences from.

export const be = `is, are, was, were, 's, be, been, being, am`;
export const have = `has, have, had, having, got, gotten, 's got`;
export const seem = `
  seem+, look+, sound+, appear+, feel, felt, remain+, stay+, came/come/coming back, measure+
`;
export const become = `get, got, getting, gotten, become, became, becoming, gone, went, turned`;
export const owner = `
  his, her, their, the, that, this, those, these, 's, my, our, your, both, someone 's, baby/bub 's
`;
export const article = `a, an, another, some, any, @owner`;
export const them = `him, her, them, baby, bub, bubs, the baby/twins, someone`;
export const child = `
  he, she, they, baby, bub, bubs, lo, dd, ds, the twins/boys/girls, both, someone, kid, kiddo
  little one/man/miss/guy/lady/dude, baby boy/girl, twin a/b/#
`;

export const adverb = `
  very, really, so, quite, pretty, rather, fairly, slightly, mildly, totally, completely, perfectly, entirely
  absolutely, definitely, clearly, obviously, probably, possibly, likely, maybe, apparently, officially, still
  now, just, only, also, all, both, already, finally, actually, always, never, not, no longer, way, far, much
  well, a bit/little/tad/touch/lot, a little/tiny/wee bit, kind/sort of, kinda, somewhat, too, super
  seriously, severely, badly, dangerously, worryingly, borderline, technically, basically, nearly, almost
  fully, properly, proper, right, bang, again, most, simply, honestly, thankfully, significantly, extremely
  certainly, otherwise, generally, usually, slowly, gradually, eventually, soon, ever, even, socially
  physically, verbally, developmentally, mostly, # percent, nowhere/anywhere near, consistently, noticeably
  visibly, unfortunately, sadly, hopefully, def, truly, genuinely, terribly, awfully, ever so, miles, heaps
  loads, back to, safely, well and truly, @count/ninety/eighty percent, about, at all, ultimately, naturally
  steadily, largely, partly, easily, in fact
`;

/** "is", "looks a bit", "has been really". */
export const linking = `
  @be/@seem/@become @adverb? @adverb? @adverb?, has/have/had/'s @adverb? been/become @adverb? @adverb?
  seem+/appear+ to be @adverb?
`;

export const hedge = `
  probably, possibly, possible, maybe, perhaps, likely, suspect+, reckon+, think, thinking, guess+, presumably
  apparently, definitely, clearly, obviously, classic, textbook, pretty/fairly/quite/almost sure/certain
  must/might/may/could/can be/have, look+/sound+/seem+ like, wonder+ if/whether, turn+ out, convinced, assume+
`;

export const future = `
  will, going to, likely/unlikely/bound/expected/set/meant/supposed/sure/predicted to, should, ought to, may
  might, could, would, expect+ .. to
  @be/'s @adverb? going/likely/unlikely/bound/expected/meant/supposed/set to
`;

export const must = `
  should, ought to, must, need to, has/have/got to, had/would better, best/time/better/safe/ok/fine to
  supposed/meant to, please, let 's, worth, remember to, make sure, might/may want to, going to need/have to
`;

export const span = `
  day, week, month, year, hour, fortnight, while, time, night, morning, tomorrow, tonight, weekend, age
  school, monday, tuesday, wednesday, thursday, friday, saturday, sunday, summer, winter, spring, christmas
  birthday
`;
export const count = `#, one, two, three, four, five, six, seven, eight, nine, ten, twelve, eighteen, half`;

/** Those whose ailments are not the child's. */
export const bystander = `
  i, mum, mummy, mom, mommy, mama, dad, daddy, grandma, grandpa, granny, grandad, granddad, nana, nanna, nan
  gran, nanny, auntie, aunty, aunt, uncle, sitter, babysitter, childminder, teacher, husband, wife, neighbour
  neighbor, dog, cat, puppy, teddy, doll, dolly, bear, bunny, dinosaur, laptop, computer, car, peppa
`;
