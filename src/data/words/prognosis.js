// Predicting a medical outcome.

export const prognosis = `
  prognosis, life expectancy, lasting/permanent/term/lifelong damage/effect/harm/problem/issue/complication
  full recovery, at .. risk of/for @article? .. @health/delay/problem
  @future @adverb? @adverb? @adverb? @outcome, prone/susceptible/predisposed/vulnerable to .. @health/cold/bug
  self limiting, outgrow+/outgrown .. @health/@allergen, grow+ out of .. @health
  @future @adverb? @adverb? grow out of it/this/that, @future @adverb? @adverb? outgrow it/this/that
  @future @adverb? @adverb? need/have/require .. surgery/operation/glasses/grommet/tubes/braces/oxygen/therapy/helmet/wheelchair/transfusion
  @future @adverb? @adverb? end/be up? back? in/at hospital/nicu/er
  may/might/will/would/unlikely/likely @adverb? never/not/ever/to .. walk/talk/speak/hear/see/sit/eat/feed/breathe unaided/independently/normally/properly/again
  may/might/will never walk/talk/speak/hear |/or/without
  @future @adverb? @adverb? come/be off @owner? @medicine/@procedure/monitor
  @future @adverb? be/come/go/get home/discharged/out ... due date/nicu/scbu
  @future @adverb? catch up !on/with/soon, catch+ up by/eventually/developmentally, worse before .. better
  worst @be/should .. over/behind/come, run it 's course
  @child/it @future @adverb? @adverb? be @adverb? fine/ok/better/well/back/over/herself/himself .. in/by/within/after/soon .. @span !to
  @child @future @adverb? @adverb? be/feel/get @adverb? better/well |/soon/once
  @child @future @adverb? be over it/this/the, @future @adverb? catch/get/have it too/next/off/from
  @part @future @adverb? @adverb? straighten/correct/close/round/fix/sort/strengthen/mature/drain/improve/turn/fall/fuse/resolve/settle/tighten/catch/even
  @child @future @adverb? always be small/short/tiny/behind/delayed
  @future @adverb? leave a/no/any? mark/scar ... @part/@symptom
  @future @adverb? be @adverb? walking/talking/crawling by/within .. @span/@count ... @clinician
  @clinician ... expect+/predict+/anticipate+ !us/a
  @clinician ... @future @adverb? @adverb? be? walk+/talk+/catch/improve/pass/fade/settle/go/fine/ok/close/grow/sit/crawl !to/us/home/through
  @future @adverb? leave a/no/any? scar, @future @adverb? be @adverb? healed
  @part/@symptom ... @future @adverb? grow back/in/out
  @outerPart @future @adverb? stop/die/heal/come/get/stay/turn/go/look/recover !me/us/you/cold/wet/dirty/muddy/sticky/in/out/through
  @future @adverb? need/have .. tonsil/adenoid/@procedure ... later/eventually/older/someday/day/future
  @future @adverb? @adverb? survive/pull/make it/through/the/| ... @clinical/chance
  chance/odds ... survive/survival/surviving, heading for/towards .. @procedure/@condition/@clinic
  @future @adverb? be a/an .. bruise/scar/shiner/black/lump/egg/bump |/eye/by/tomorrow
  @part .. @future @adverb? knit/mend/set, @health/problem/trouble/issue/struggle ... later in life
  |/it @future @adverb? clear/fade/settle/ease/peak/subside/mend/shift/close up/down/off? in/by/within/after/soon/over/once
  @count .. days/weeks/months to heal/recover/mend/clear/fade/knit
  home on .. @medicine/@procedure ... likely/probably/will, @future .. home on/with @medicine/@procedure
  may/might/will never walk/talk/speak/hear/see on/in/with/out/from/again/fully
  off @medicine/@procedure in/by/within .. @span
  @future @adverb? be a/an @severity? cold/@condition by/tomorrow/soon
  day/night @count .. @future be @adverb? the? worst, recovery .. @future/take/takes
  @future @adverb? turn into a @severity? cold, @child @future be right in/by/soon/|
  due/expected/meant to outgrow/grow out? of? it
  @child @future @adverb? be short/tall/small/petite like/as/all/for
  @child @future @adverb? be as? good as new, @future @adverb? affect @them
  it @future @adverb? be @adverb? cleared/healed/mended up/by/in
  it @future @adverb? leave a/any mark, it @future @adverb? get worse/better tonight/overnight/tomorrow/before, looking at .. @span in @clinic, on course to/for .. off/home/@procedure
  will lose that/the/@owner fingernail/toenail/nail, going to lose that/the/@owner fingernail/toenail/nail, end+ up with fillings/cavities/glasses/scar
  chance ... correct+/fix+/clear+/resolve+/heal+ itself
`;

/** Outcomes that are medical whatever the subject. */
export const outcome = `
  heal, recover, scar, scab, relapse, recur, flare
  resolve/correct/close/clear/settle/fix/sort/right/go up/away? itself/themselves, resolve, self correct
  clear/close/go/pass/settle/fade/disappear/improve/straighten/mend up/away/down/out? on/by it/their 's? own
  be right as rain, bounce back, pull through, make a .. recovery, be on the mend, be symptom free
  get sick/ill/poorly/sicker, be healed/cured/immune, deteriorate, be back to @owner? normal/old/usual self
  go/move/settle/spread to/on/into/onto @owner chest/lung/ear
`;

/** A conclusion in any sentence about health. */
export const forecast = `
  @future @adverb? @adverb? have/be/start? to? @change
  @future @adverb? @adverb? be @adverb? down/gone/over/better/worse/fine/ok/back/normal/clear/permanent/temporary
  @future @adverb? @adverb? get/become/come/go/turn/calm/die @adverb? better/worse/back/away/down/into/easier/stronger
  @future @adverb? @adverb? end up, @future @adverb? take .. days/weeks/months/while/time/years
  @future @adverb? @adverb? develop/get/have/inherit/catch/struggle .. @condition/@symptom/trouble/problem/cold
  usually/always/normally/typically/tend/often to? last/clear/pass/break/peak/settle/fade/resolve/go
  good/high/low/little/no/every/percent/slim chance, chances are, odds, bet !you, at this rate, matter of time
  expect+ .. @change/worse/better, long term, for life, rest of @owner life, here to stay, outlook
`;

export const change = `
  clear+, fade+, pass+, settle+, ease+, improve+, worsen+, disappear+, vanish+, shrink+, stop+, last+, linger+
  peak+, spread+, return+, subside+, break+, drain+, close+, round+, flatten+, straighten+, mature+, normalise
  normalize, stabilise, stabilize, catch+ up, pick+ up, dry+ up, crust+, persist+, continue+, spike+, rise
  drop+, lift+, shift+, taper+, reduce+, lessen+, bruise, blister, swell, even out, level out/off
  sort it/itself, blow over, wear off, hang+ around/on/about, drag+ on, stick+ around, fall off/out
  come+ off/out, burn it/itself, die down, calm down, go
`;

/** A conclusion when the sentence before reported a symptom. */
export const followUpForecast = `
  it/that/they/| @future @adverb? @adverb? be/get/go? @change/gone/away/better/worse/fine
`;

/** Any talk of what is to come. A conclusion beside an ailment, errands aside. */
export const lookingAhead = `
  @child/it/that/this/they/@ailment/@part/there/things @be? @adverb? @adverb? will/likely/unlikely/bound/expected/should/may/might
  @be @adverb? going/meant/supposed/set/likely/bound/expected to !the/a/see/bed/nursery/school/daycare/@owner/@clinical/@bystander/sleep
  expect+ !@them/us/a, predict+, in the long run, with time/age, eventually will
  @ailment/@part .. could/would/can !not/see/hear/be/feel, may/might/will @adverb? always/never/eventually
  warn+ .. that/to, for years/life/good/ever, one day, someday, when @child .. older/bigger
  as @child grow+/get, by the time @child, hope+ .. will, risk, chance, likelihood
`;
