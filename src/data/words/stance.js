// The safety net under the phrase lists. A plain report ("coughed twice", "Calpol at 9") takes no stance,
// so a sentence about health that predicts, urges, explains, rates or guesses is taken for a conclusion.

/** Subjects that make a sentence one about health. */
export const healthTopic = `
  @symptom, @condition, @vital, @innerPart, @skill, @medicalTest, ill, unwell, poorly
  hurt/hurts/hurting !@owner/my, sting+, sneezy, his/her wind/gas, from/against bugs/colds
  soothe+/settle+/upset+/help+/for @owner tummy/teeth, snore+, breathe+, breaths, pale, flushed, germs, heal+, recover+, recovery
  relapse, flare, swab+, obs, follow up, discharge+, admit+ to, admission, wets, latch, suck
  @owner dressing/bandage/plaster/cast/condition/colour/glasses/patch/patches/yellow/cold/bug/tie/diet/feeds/cream/drops/gel/spray/syrup
  | cream/drops/gel, born @adverb? early/prematurely/small/at, prematurity, premature, preemie, premmie
  weeker, corrected/adjusted age, bland food/diet, rest and, and rest, bed rest, fluids, plenty to drink
  oatmeal/oat/salt bath, honey, humidifier, ice pack, compress, pollen, @output output, nutrition, calorie
  protein, hydrated, gaining, full term, tires/tired out/easily/quickly halfway/during/when, @allergen free
  murmur, squint, resps, circ, prongs, the bump, tested, tests, symptoms, tubes, need glasses, a cold |
  hypoallergenic, chamomile, prune juice, shake/shaken/shook/throw/fight it/this off, get over it/this
  pick+ it up at/from, catch/caught it, critical, immune
`;

/** People, places and treatments that plain reports mention too, with a "good" or an "I think" in passing. */
export const careMention = `@healthTopic, @medicine, @procedure, @clinician, @clinic`;

/** Subjects that are about health only beside a firm stance: bodies, feeding, sleep and nappies. */
export const bodyTopic = `
  @owner left/right/front/bottom/top/little/poor? @outerPart, of arm/leg/hand/foot, | @outerPart, @output
  formula, breastmilk, solids, @allergen, eating, drinking, feeding, feeds, sleeping, growing, walking
  talking, crawling, babbling, sitting, eats, drinks, sleeps, weighs, wees, pees, poos
`;

// The five stances, one for each kind of conclusion.

export const predicting = `
  will, going to !the/a/see/bed/nursery/school/daycare/@owner/@clinical/@bystander/sleep/give/take, likely
  unlikely, expect+, bound to, may !#, might, should be/have/@change, eventually, permanent, temporary
  forever, outlook, predict+, heading for, in no time, sooner or later, long run/term/road
  meant/supposed/set/due to @change/@outcome, would @adverb? keep/get/@change
  could/can @adverb? @change/take/cause/lead/mean/be, on the cards, looming, inevitable, it 's a matter
  @future @outcome
`;

export const urgingCare = `
  should !see, ought, must, need/needing !to/a/new, need/needing to !@errand, need/needing a !new/wash/change/nap/bath/wee, needed
  necessary, unnecessary, require+, call+ for !a/an/me/us/@bystander
  better get/take/give/not/ring/call/keep/see/to/off/have/go
  best to/not/off/for/if/thing/bet/avoided/kept/left/|/get/keep/give, please, worth, thing to do, way to go, recommend+
  advise+, advice, suggest+, | do not, | never, | no more, | always
  can cancel/stop/skip/wait/drop/leave/start/go/have/come, avoid
  @prompt keep/stick/pop/stay/continue/carry/push/switch/try/give/leave/hold/wean/get/let/make/offer/watch/book/bring/ask @them/it/@owner/to/on/with/off/some/an/sure/for/a/giving/using
  |/and/but/@treatment/@symptom if @child/it/they/that/this/@owner/not/still/no/worse/under/over/#, unless
  every # hours |/and/until, # hourly, wants/want @them/us/me, all @child need, ask+ for a referral
  say+/said/told/tell/reckon+ us/me? not? to? just? give/put/try/use/keep/go/cut/stop/start/top/take/push/wait/switch/leave/avoid/feed/offer/rub/ring/call/watch/carry/wake/let/get/stay/continue
  's orders, no point/sense/use/hurry/rush, time to, benefit, manage at, instead of going
  | @adverb? alternate/skip/increase/reduce/double/apply/continue/consider/monitor/elevate/administer/restart/discontinue
  might as well, may as well, you want to, gets my vote
`;

export const explaining = `
  cause+, reason, @be/explain+/know/wonder+ why, blame+, culprit, fault, due to, thanks to
  because !i/we/@bystander/@child, because @child @be/@have !#/@adverb/crying/hot, result+ of/in/from
  trigger+, explain+, hence, therefore, come/comes/came/coming/stem+ from, @be @adverb? from, @be what
  what 's/is making/giving/doing
  make/makes/made/making @them/it/@owner !a/an/some/laugh/giggle/smile/own/way/first/debut
  @be/@have/'s @adverb? working/worked/helping/helped/cleared/fixed/sorted, helps, works, effect, affect+
  linked, related, connection, set/sets/setting off, brought on, responsible, down to !#/the/her/his
  @be/put+ .. down to !#, reaction, react+, upset+ @owner, did this/that to
  bring+/brought @them/@owner .. out/down/up, equals, gives/giving @them @article? .. @symptom
  ease/eases/eased/cure+/relieve+/soothe+/stunt+/flare+/aggravate+/irritate+/worsen+/prevent+/protect+/boost+/clear+/fix+/settle+/shift+/reduce+/damage+/weaken+/strengthen+ @owner/up/it
  kick+ in, the trick, set/sets/setting @them/@owner .. off
  @symptom/@vital @adverb? from/off the/all/being/too/that/those/a !cot/top/bottom/start/left/right/#/minute/moment
  since starting/switching/stopping/changing/cutting ... better/worse/gone/stopped, no doubt, courtesy
  coincidence, knock+ @them for/out/sideways, left/leave+ @them @adverb? @unrest, inherit+
  send+/sent @them hyper
`;

export const appraising = `
  @firmRating, fine, ok, good !lunch/dinner/breakfast/nap/long/old/morning/night/boy/girl/as/luck/time/day/fun/laugh/cry/cuddle/job
  great !grandma/nan/fun/time/day, perfect, perfectly, excellent, ideal
  poor !@child/little/thing/love/lamb/mite/poppet/kid/guy/darling/boy/girl/sausage/old/signal/on, bad, badly
  worse, worst, better, improve+, improvement, deteriorate+, stable, unstable, serious, severe, mild, minor
  harmless, nasty, weak, strong, stronger, enough, too !|/@be/and, low, high !chair/five/street/flow, slow
  slowly, behind |/on/in/with/for/@article !@part, ahead, well |/for/on/now/today/enough/and, poorly, properly
  right |/for/where/on/amount, wrong, concern+, worry+, happy/pleased with, in .. shape, plenty
  less/more/fewer than, lacking, struggle+, coping, typical, unusual, suspicious, impressive
  nothing to/much/major, on track, safe, unsafe, risk, risky, danger, problem, issue, all clear
  @linking clear, normally, nicely, beautifully, brilliantly, wonderfully, remarkable, amazing, fantastic
  brilliant, wonderful, terrible, awful, dreadful, rubbish, lagging, sicker, healthier, weaker, poorer, slower
  bigger/smaller/lower/higher/faster than !a/an/yesterday/last/my, on time/schedule, could hope/ask/wish
  exceed+, subpar, suboptimal, optimal, sufficient, decent, acceptable, not what, shocking, superb, top marks
  no complaints, nad, innocent, undamaged, intact, off a cliff, plummet+, scrawny
`;

export const guessing = `
  probably, possibly, possible, maybe, perhaps, suspect+, reckon+, think, believe, guess, presumably
  definitely, clearly, obviously, apparently, doubt, sure, bet, convinced, seem+, look+/sound+ like, wonder+
  turn+ out, sign of/that, classic, textbook, could be, @be @adverb? just/only a/an/the/@owner, in my opinion
  imo, feeling/hunch/theory/fear/afraid/worried .. it/that/this/@child, my money, assume+, presume+, swear+
  insist+, query, must have/be/of, smell+ like, diagnose+, points to, indicate+
`;

// Stances firm enough to make any body topic a medical one.

export const firmExplaining = `
  cause+ !a/chaos/havoc/mayhem, the reason, culprit, to blame, due to, result of
  @be/'s what 's/is/has? making/giving/doing/pushing/keeping, @have pushed/damaged/ruined/bent/affected
  side effect, bad/good for @owner
  @outerPart/@output/@unrest .. @be @adverb? because/down/from of/to/@allergen/@irritant, reason for/why
  linked/related to
`;

export const firmAppraising = `
  @firmRating !spot/place/time/seat/routine/day/way/morning/bedtime/cup, poorly, properly
  less/more/fewer than .. need/should/recommended, too little/slow/slowly/few/thin/weak
  not enough !room/time/space/hands, in great/good/bad/poor/perfect shape/condition
  @linking weak/poor/fine/ok/deformed/misshapen/underdeveloped
  @be/@seem/@child @adverb? @adverb? eating/drinking/feeding/sleeping/gaining/growing @adverb? too/enough/less
  way/far/well under/below/behind/short, worry/worried/worrying/concerned/concerning about/that/by
  @linking behind/delayed/slow/late |/for/compared/on/with, the way @child should, as @child/they/it should
  than @child/it should/need, nowhere near, for @owner age/size, for a/an @count .. old
  on the low/high/small/light side, going to cut it
`;

export const firmPredicting = `
  expect+ to, expected |, likely to, unlikely, will never/always, may never/always/not, grow+ back, full use
  permanent, permanently, tooth/teeth will, @future @adverb? affect
`;

export const firmUrging = `
  should/ought/must/need to? @adverb? be? have/get/stop/start/switch/avoid/cut/keep/try/give/offer/feed/wake/drink/eat .. @allergen/@intake/@outerPart/upright/solids/water/checked/seen/tested/looked
  best/safer/safest/wise to, stick to .. food/water/milk/toast
  until .. tested/seen/checked/settles/clears/heals, worth getting/having/trying/cutting/switching
`;
