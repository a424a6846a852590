// Recommending or waving off care.

export const advice = `
  need/needing/require+/deserve+/warrant+ @adverb? to? @article/more/stronger/urgent/proper/extra/new/less/higher/lower/bigger/different? .. @treatment !appointment/form/letter/bag/refill/picking/from/number/bill
  @must @adverb? @adverb? @adverb? @careAct, @prompt @careAct, @urged ... @careAct/@treatment
  @careAct ... if/unless .. @ailment/worse/hot/goes/persist+/continue+/spread+/need+/happens
  no need/point/reason/rush/sense/use for/in/to? .. @careAct/@treatment/worry/panic
  not worth .. @careAct/@treatment, not @adverb? have/need to @careAct/go/worry, need not @careAct
  no/not @treatment .. needed/necessary/required/warranted
  @treatment .. @linking needed/necessary/unnecessary/required/overkill/pointless/warranted/essential
  @treatment .. not needed/necessary/required
  @treatment .. would/will/should/might/could/may/can @adverb? help/do/work/sort/fix/clear/settle/ease/be !you/at/on/in/ready/here/there/open/closed/call/late/delivered/done/coming/next/tomorrow/with/due
  @treatment ... @be @adverb? the/our? best/way/answer/key/next bet/option/thing/forward/step/to/idea/|
  @treatment ... all/what .. need, @treatment can wait, @treatment .. @be a must/waste
  better off on/with/without .. @treatment/formula/milk, do with/without .. @treatment, benefit from
  time for/to .. @clinician/@clinic/stronger
  need/want/should/must/could .. looking/looked/seeing/seen/checking/checked/assessed/assessing/treating/treated/draining/drained/stitching/stitched/glued/removing/snipping/snipped/clipped/monitoring/monitored/evaluated/referred/admitted at/to/by/out/over/|/asap/today/tomorrow/soon/tonight/for/if/again/properly
  tonsil/adenoid/tooth/teeth/grommet .. @must .. out, ride/riding/wait/sleep it out/off
  wait/watch and see/wait ... @health/@clinical, watchful waiting, let .. run it 's course
  treat+/manage+/monitor+ it/this/@them? at home, @must/@prompt keep @them off/home/hydrated/upright/isolated
  @must stay home/off ... @health/hours/days
  need @adverb? more/extra/less/fewer/bigger/smaller @intake/feeding/fat !for/from
  need to gain/lose/drink/put .. weight/more/fluid
  @must @adverb? be fed/woken/burped/winded/weaned every/more/upright/to/for, need glasses/tubes/braces/rest
  need a helmet/filling/patch for/to/| !@owner/scooting/riding
  safe/unsafe/dangerous to give/take/use/mix/double/skip/stop, second opinion .. @must/would
  @prompt/@must push+/offer+/encourage+/increase .. fluid/calorie, plenty of fluids/rest and
  keep+ @owner fluids up, @must/@prompt wake @them .. feed/every
  @must @adverb? see/get/have/start/go/be on/to? @article? .. @treatment
  @treatment .. every # hours from/until/for/tonight/if/as, if ... take/bring/rush/get @them .. @clinical
  if ... call/ring/phone/go/head/see .. @clinical, if ... give @them? .. @remedy
  @child/we/you can/could @adverb? skip/stop/drop/come/finish/have/go/stay/manage/do off/without? .. @medicine/@procedure
  can wait until .. @clinical/@span ... @health/@clinical, can wait until .. @clinical
  | put .. @remedy ... twice/times/every/daily/tomorrow/tonight/until/if
  @prompt ice/elevate/rest/soak/bathe/sponge @symptom/it, @prompt ice/elevate/rest/soak @owner .. @part
  @prompt wake @them every, ought/should/must/need to? evaluate/assess/examine/test/screen @them
  having/getting a/an @clinician see/look/check
  @clinician .. recommend+/advise+/suggest+/want+/urge+ @them/us? to? do/have/try/put/start/get? @article? tubes/glasses/helmet/rest/@treatment
  @must @adverb? be in/on a/an? helmet/cast/brace/harness/@remedy, watch and wait
  wait and see ... treat+/@treatment, need anything .. than .. @remedy, any point .. @clinical/@careAct
  time we/i/to .. @clinical/@careAct, better off .. @symptom/@careAct/@treatment
  | call/ring/phone/dial an/the? ambulance/helpline !at/#/about, next time ... @careAct/@clinical
  | just? dose/dope @them
  @prompt whack/slap/bung/stick/pop/smear/slather/dab/rub/chuck/squirt/smother some/a/the/more/it/@them .. @remedy
  waste/wasting .. @clinical, not @adverb? bother/bothering/waste/rush/worry .. @treatment !today/this
  @clinical if/unless/when !@subject, @clinical if/unless @child/it .. @ailment/worse/not/still
  | cut/drop/avoid/no/stop out? @allergen ... per/say/too/until/for
  time for the/a/some/more @medicine ... think/maybe/reckon/probably, @prompt call/ring .. @clinician if
  do not call/ring/bother/give/take .. @treatment, get the/that tie/@part snipped/cut/checked/seen
  can wait until ... @clinical, @clinical .. in order |, too young/small/little/old for @medicine
  need .. tummy time for, deep/bad/high enough for/to .. glue/@treatment/need, in @owner bottle @future help
  little and often, do not let @them scratch/pick
  can go back to .. once/when/after @child ... clear/hours/better
  could use/do with? some/a/more .. @treatment, @prompt cut back/down on .. @intake, | feed/wake @them every .. until, wait .. before seeing/calling/ringing anyone/someone/@clinician
  @prompt sit/stand/take/hold/run/put/keep ... steamy/steam bathroom/room/shower/|
  @prompt put/apply/hold ice/heat/pressure on/to, keep+ it/@owner .. elevated
  @prompt make sure ... finish+ .. course/antibiotics
  no appointment/visit/doctor/treatment necessary/needed, @symptom can wait
`;

export const treatment = `@remedy, @clinical, medical attention/help/advice`;

/** Doing something about a child's health. */
export const careAct = `
  give/giving/try/trying/use/using/start/starting/stop/stopping/apply/put/putting/keep/continue/take/taking/add/switch+/offer/rub/dab/finish/stick/get/restart/stay !out/off/away .. @remedy !away/back/out/bottle/in/appointment
  up/upping/increase+/double+/halve/reduce+/lower+/raise/skip+/drop+/alternate+/wean+/taper+/delay+/avoid+/change/cut/hold/come/lay/ease/bother .. @medicine/@procedure
  see/seeing/call/calling/ring/ringing/phone/phoning/visit/consult/contact/ask/go/going/head/book/get/take/taking/bring/bringing/rush/bother/bothering/refer .. @clinical
  take/taking/bring/bringing/get/rush @them/it/that .. to/in/into .. @clinical
  bring/bringing/take/taking @them in/back |/if/unless/for/today/tomorrow/tonight/asap
  get/getting/have/having @them/it/that/this/@owner .. seen/checked/looked/tested/assessed/evaluated/examined/referred/screened/treated/scanned/snipped/vaccinated/removed/clipped
  be seen/checked/tested/assessed/evaluated/examined/referred/screened/admitted/treated/vaccinated/medicated/monitored
  vaccinate, medicate, isolate, quarantine
  cut+/avoid+/eliminate+/drop+/stop+/remove+/ditch+/reintroduce+/go/stay/steer/keep out/off/clear? of? all? @them? off? @allergen
  switch+/change+/move/try .. formula, thicken+/fortify+ @owner? feed/milk/bottle/formula
  top+ @them? up with/after, supplement+ with, ice/elevate/bandage/splint @owner/it @part/|/and/for
`;

/** The start of an instruction. */
export const prompt = `
  | just/maybe/definitely/always/only/so/then/and/also? !@subject/gave/gives/takes/uses/giving/taking/using/trying/going/seeing/calling/starting/started/putting/getting/having/stopping/switched/switching/skipped/dropped/dropping/doubled/changed/reduced/increased/weaned/weaning/avoided/cut/put/stopped/removed/delayed/alternated/alternating/lowered/topped/visit/call/phone/head/drop/ringing/bringing/supplemented/thickened/fortified/change/cutting/reintroduced/eliminated/upped/skipping
  | do not, | never, | best/better not?, | i would, we/you/i can/could, | can
  said/say/told us/me? to? just? !@subject, why not, if ... | !@subject
`;

export const subject = `@child, i, we, it, you`;

export const urged = `
  recommend+, advise+, advice, suggest+, want+ us/me/@them to/on/off/seen, told us/me/her/him not? to
  said/say not? to, insist+, urge+, prescribe+ rest, good idea, my vote
`;

/** A conclusion in any sentence about health. */
export const urging = `
  no need to/for, not need .. anything/treating/treatment, need/needing watching/attention/treating/treatment
  leave it alone/be, keep an eye, best thing/cure/remedy/treatment for, @be all .. need, will do |
  @must/@prompt avoid/ignore/rest, do not worry/panic, nothing .. not fix
  @clinician ... recommend+/advise+/suggest+
`;

/** Telling someone what to do, or not to. A conclusion beside any care topic, errands aside. */
export const directive = `
  should !see/have, ought, @must @adverb? !be/see, no reason/need/point/sense/harm/call
  not worth/necessary/needed/bother, unnecessary, pointless, @urged
  smart/wise/sensible/safer/safest/best/worthwhile/important/essential/vital/advisable to/if/not/|
  @be the way/answer/key, stick to/with, hold off, steer clear, i would !love/like/have/never
  would @adverb? help/benefit/do/be, could do with
  we/you/@child can @adverb? stop/skip/drop/start/manage/leave/wait/treat, can wait
  | just/do/always/never/only? not? keep/give/try/use/avoid/stop/start/apply/continue/leave/skip/offer/wean/switch/increase/reduce/lay/prop/take/get/stay/wait/let/be !up/in/of/@be/time/#
  need/needing !a/an/the/new/me/my/#, only if, as needed/required from, if .. get+/@be worse
  @be @adverb? all @child/it need, will do, @be enough/plenty for, better off, any point/need/reason
  high/about time, time we/to, next time, immediately |, needs to be, has to be, must, leave .. alone, wiser
  do not let/give/use/put, good idea, bad idea, no more than, @future @adverb? help
`;

export const careTopic = `@treatment, @symptom, @condition, @owner @innerPart/ear/cut, head shape`;
