// Recommending or waving off care.

export const advice = `
  need/needing/require+/deserve+/warrant+ @adverb? to? @article/more/stronger/urgent/proper/extra/new/less/higher/lower/bigger/different? .. @treatment !appointment/form/letter/bag/refill/picking/from/number/bill
  @must @adverb? @adverb? @adverb? @careAct, @prompt @careAct, @urged ... @careAct/@treatment, @careAct ... if/unless .. @ailment/worse/hot/goes/persist+/continue+/spread+/need+/happens
  no need/point/reason/rush/sense/use for/in/to? .. @careAct/@treatment/worry/panic, not worth .. @careAct/@treatment, not @adverb? have/need to @careAct/go/worry, need not @careAct
  no/not @treatment .. needed/necessary/required/warranted, @treatment .. @linking needed/necessary/unnecessary/required/overkill/pointless/warranted/essential, @treatment .. not needed/necessary/required
  @treatment .. would/will/should/might/could/may/can @adverb? help/do/work/sort/fix/clear/settle/ease/be !you/at/on/in/ready/here/there/open/closed/call/late/delivered/done/coming/next/tomorrow/with/due
  @treatment ... @be @adverb? the/our? best/way/answer/key/next bet/option/thing/forward/step/to/idea/|, @treatment ... all/what .. need, @treatment can wait, @treatment .. @be a must/waste
  better off on/with/without .. @treatment/formula/milk, do with/without .. @treatment, benefit from, time for/to .. @clinician/@clinic/stronger
  need/want/should/must/could .. looking/looked/seeing/seen/checking/checked/assessed/assessing/treating/treated/draining/drained/stitching/stitched/glued/removing/snipping/snipped/clipped/monitoring/monitored/evaluated/referred/admitted at/to/by/out/over/|/asap/today/tomorrow/soon/tonight/for/if/again/properly
  tonsil/adenoid/tooth/teeth/grommet .. @must .. out, ride/riding/wait/sleep it out/off, wait/watch and see/wait ... @health/@clinical, watchful waiting, let .. run it 's course
  treat+/manage+/monitor+ it/this/@them? at home, @must/@prompt keep @them off/home/hydrated/upright/isolated, @must stay home/off ... @health/hours/days
  need @adverb? more/extra/less/fewer/bigger/smaller @intake/feeding/fat !for/from, need to gain/lose/drink/put .. weight/more/fluid, @must @adverb? be fed/woken/burped/winded/weaned every/more/upright/to/for
  need glasses/tubes/braces/rest, need a helmet/filling/patch for/to/| !@owner/scooting/riding, safe/unsafe/dangerous to give/take/use/mix/double/skip/stop, second opinion .. @must/would
  @prompt/@must push+/offer+/encourage+/increase .. fluid/calorie, plenty of fluids/rest and, keep+ @owner fluids up, @must/@prompt wake @them .. feed/every
  @must @adverb? see/get/have/start/go/be on/to? @article? .. @treatment, @treatment .. every # hours from/until/for/tonight/if/as
`;

export const treatment = `@remedy, @clinical, medical attention/help/advice`;

/** Doing something about a child's health. */
export const careAct = `
  give/giving/try/trying/use/using/start/starting/stop/stopping/apply/put/putting/keep/continue/take/taking/add/switch+/offer/rub/dab/finish/stick/get/restart/stay !out/off/away .. @remedy !away/back/out/bottle/in/appointment
  up/upping/increase+/double+/halve/reduce+/lower+/raise/skip+/drop+/alternate+/wean+/taper+/delay+/avoid+/change/cut/hold/come/lay/ease/bother .. @medicine/@procedure
  see/seeing/call/calling/ring/ringing/phone/phoning/visit/consult/contact/ask/go/going/head/book/get/take/taking/bring/bringing/rush/bother/bothering/refer .. @clinical
  take/taking/bring/bringing/get/rush @them/it/that .. to/in/into .. @clinical, bring/bringing/take/taking @them in/back |/if/unless/for/today/tomorrow/tonight/asap
  get/getting/have/having @them/it/that/this/@owner .. seen/checked/looked/tested/assessed/evaluated/examined/referred/screened/treated/scanned/snipped/vaccinated/removed/clipped
  be seen/checked/tested/assessed/evaluated/examined/referred/screened/admitted/treated/vaccinated/medicated/monitored, vaccinate, medicate, isolate, quarantine
  cut+/avoid+/eliminate+/drop+/stop+/remove+/ditch+/reintroduce+/go/stay/steer/keep out/off/clear? of? all? @them? off? @allergen, switch+/change+/move/try .. formula, thicken+/fortify+ @owner? feed/milk/bottle/formula
  top+ @them? up with/after, supplement+ with, ice/elevate/bandage/splint @owner/it @part/|/and/for
`;

/** The start of an instruction. */
export const prompt = `
  | just/maybe/definitely/always/only/so/then/and/also? !@subject/gave/gives/takes/uses/giving/taking/using/trying/going/seeing/calling/starting/started/putting/getting/having/stopping/switched/switching/skipped/dropped/dropping/doubled/changed/reduced/increased/weaned/weaning/avoided/cut/put/stopped/removed/delayed/alternated/alternating/lowered/topped/visit/call/phone/head/drop/ringing/bringing/supplemented/thickened/fortified/change/cutting/reintroduced/eliminated/upped/skipping
  | do not, | never, | best/better not?, | i would, we/you/i can/could, | can, said/say/told us/me? to? just? !@subject, why not, if ... | !@subject
`;

export const subject = `@child, i, we, it, you`;

export const urged = `
  recommend+, advise+, advice, suggest+, want+ us/me/@them to/on/off/seen, told us/me/her/him not? to, said/say not? to, insist+, urge+, prescribe+ rest, good idea, my vote
`;

/** A conclusion in any sentence about health. */
export const urging = `
  no need to/for, not need .. anything/treating/treatment, need/needing watching/attention/treating/treatment, leave it alone/be, keep an eye
  best thing/cure/remedy/treatment for, @be all .. need, will do |, @must/@prompt avoid/ignore/rest, do not worry/panic, nothing .. not fix
  @clinician ... recommend+/advise+/suggest+
`;
