// Predicting a medical outcome.

export const prognosis = `
  prognosis, life expectancy, lasting/permanent/term/lifelong damage/effect/harm/problem/issue/complication, full recovery, at .. risk of/for @article? .. @health/delay/problem
  @future @adverb? @adverb? @adverb? @outcome, prone/susceptible/predisposed/vulnerable to .. @health/cold/bug, self limiting
  outgrow+/outgrown .. @health/@allergen, grow+ out of .. @health, @future @adverb? @adverb? grow out of it/this/that, @future @adverb? @adverb? outgrow it/this/that
  @future @adverb? @adverb? need/have/require .. surgery/operation/glasses/grommet/tubes/braces/oxygen/therapy/helmet/wheelchair/transfusion, @future @adverb? @adverb? end/be up? back? in/at hospital/nicu/er
  may/might/will/would/unlikely/likely @adverb? never/not/ever/to .. walk/talk/speak/hear/see/sit/eat/feed/breathe unaided/independently/normally/properly/again, may/might/will never walk/talk/speak/hear |/or/without
  @future @adverb? @adverb? come/be off @owner? @medicine/@procedure/monitor, @future @adverb? be/come/go/get home/discharged/out ... due date/nicu/scbu
  @future @adverb? catch up !on/with/soon, catch+ up by/eventually/developmentally, worse before .. better, worst @be/should .. over/behind/come, run it 's course
  @child/it @future @adverb? @adverb? be @adverb? fine/ok/better/well/back/over/herself/himself .. in/by/within/after/soon .. @span !to
  @child @future @adverb? @adverb? be/feel/get @adverb? better/well |/soon/once, @child @future @adverb? be over it/this/the, @future @adverb? catch/get/have it too/next/off/from
  @part @future @adverb? @adverb? straighten/correct/close/round/fix/sort/strengthen/mature/drain/improve/turn/fall/fuse/resolve/settle/tighten/catch/even
  @child @future @adverb? always be small/short/tiny/behind/delayed, @future @adverb? leave a/no/any? mark/scar ... @part/@symptom, @future @adverb? be @adverb? walking/talking/crawling by/within .. @span/@count ... @clinician
  @clinician ... expect+/predict+/anticipate+ !us/a, @clinician ... @future @adverb? @adverb? be? walk+/talk+/catch/improve/pass/fade/settle/go/fine/ok/close/grow/sit/crawl !to/us/home/through
`;

/** Outcomes that are medical whatever the subject. */
export const outcome = `
  heal, recover, scar, scab, relapse, recur, flare, resolve/correct/close/clear/settle/fix/sort/right/go up/away? itself/themselves, resolve, self correct
  clear/close/go/pass/settle/fade/disappear/improve/straighten/mend up/away/down/out? on/by it/their 's? own, be right as rain, bounce back, pull through, make a .. recovery
  be on the mend, be symptom free, get sick/ill/poorly/sicker, be healed/cured/immune, deteriorate, be back to @owner? normal/old/usual self
  go/move/settle/spread to/on/into/onto @owner chest/lung/ear
`;

/** A conclusion in any sentence about health. */
export const forecast = `
  @future @adverb? @adverb? have/be/start? to? @change, @future @adverb? @adverb? be @adverb? gone/over/better/worse/fine/ok/back/normal/clear/permanent/temporary
  @future @adverb? @adverb? get/become/come/go/turn/calm/die @adverb? better/worse/back/away/down/into/easier/stronger, @future @adverb? @adverb? end up, @future @adverb? take .. days/weeks/months/while/time/years
  @future @adverb? @adverb? develop/get/have/inherit/catch/struggle .. @condition/@symptom/trouble/problem/cold, usually/always/normally/typically/tend/often to? last/clear/pass/break/peak/settle/fade/resolve/go
  good/high/low/little/no/every/percent/slim chance, chances are, odds, bet !you, at this rate, matter of time, expect+ .. @change/worse/better, long term, for life, rest of @owner life, here to stay, outlook
`;

export const change = `
  clear+, fade+, pass+, settle+, ease+, improve+, worsen+, disappear+, vanish+, shrink+, stop+, last+, linger+, peak+
  spread+, return+, subside+, break+, drain+, close+, round+, flatten+, straighten+, mature+, normalise, normalize
  stabilise, stabilize, catch+ up, pick+ up, dry+ up, crust+, persist+, continue+, spike+, rise, drop+, lift+, shift+
  taper+, reduce+, lessen+, bruise, blister, swell, even out, level out/off, sort it/itself, blow over, wear off
`;

/** A conclusion when the sentence before reported a symptom. */
export const followUpForecast = `it/that/they/| @future @adverb? @adverb? be/get/go? @change/gone/away/better/worse/fine`;
