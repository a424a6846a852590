import { Card } from '../../components/Card';
import { Choices, Shortcuts, Ticks } from '../../components/Choices';
import { Label } from '../../components/Label';
import { PictureButtons } from '../../components/PictureButtons';
import { SealedPhoto } from '../../components/SealedPhoto';
import { TrackerField } from '../../components/TrackerField';
import { useFamily } from '../../context/FamilyContext';
import { HOUR, toIso, toMs } from '../../rules/days.js';
import { formFields } from '../../rules/entryForm.js';
import { suggestionsFor } from '../../rules/suggestions.js';
import { isRunning } from '../../rules/timers.js';
import { TRACKER, isQuantity } from '../../rules/trackers.js';
import { unitSymbol } from '../../rules/units.js';
import { shrinkPicture } from '../../services/device/pictures.js';
import { LastDose } from './LastDose';
import { DayField, TimeFields } from './TimeFields';

const NEXT_DOSE_HOURS = [4, 6, 8, 12, 24];

const ChildChoice = ({ base, form }) => {
  const { children } = useFamily();
  const options = children.map(({ id, name }) => ({ value: id, label: name }));
  if (children.length < 2) return null;
  if (base.id || TRACKER[base.type].single) {
    return (
      <Choices
        label="For"
        options={options}
        value={form.childIds[0]}
        onChange={(id) => form.setChildIds([id])}
      />
    );
  }
  const error = !form.childIds.length && 'Choose at least one child.';
  return (
    <Ticks label="For" options={options} values={form.childIds} error={error} onChange={form.setChildIds} />
  );
};

const PhotoField = ({ form }) => {
  const { value, error } = form.field('photoId');
  return (
    <>
      {Boolean(form.jpeg || value) && <SealedPhoto photoId={value} jpeg={form.jpeg} />}
      <PictureButtons error={error} onPicture={async (uri) => form.setJpeg(await shrinkPicture(uri))} />
    </>
  );
};

const shortcutsFor = (field, form, recent, units) => {
  const { onChange } = form.field(field.key);
  if (field.suggest) {
    return suggestionsFor(field, recent, units).map((text) => ({
      label: isQuantity(field) ? `${text} ${unitSymbol(field.kind, units)}` : text,
      onPress: () => onChange(text),
    }));
  }
  const start = toMs(form.field('startAt').value);
  if (field.key !== 'nextDueAt' || Number.isNaN(start)) return [];
  return NEXT_DOSE_HOURS.map((hours) => ({
    label: `+${hours} h`,
    onPress: () => onChange(toIso(start + hours * HOUR)),
  }));
};

export const EntryFields = ({ base, form, recent }) => {
  const { everyChild, prefs } = useFamily();
  const chosen = everyChild.filter(({ id }) => form.childIds.includes(id));

  const draw = (field) => {
    const { key } = field;
    if (field.kind === 'photo') return <PhotoField key={key} form={form} />;
    if (key === 'name' && base.data.templateKey) {
      return (
        <Label key={key} heading size="lead">
          {base.data.name}
        </Label>
      );
    }
    if (!field.perChild) {
      return (
        <TrackerField key={key} field={field} {...form.field(key)}>
          <Shortcuts items={shortcutsFor(field, form, recent, prefs.units)} />
        </TrackerField>
      );
    }
    return chosen.map(({ id, name }) => (
      <TrackerField
        key={`${key} ${id}`}
        field={field}
        label={chosen.length > 1 ? `${field.label} for ${name}` : field.label}
        {...form.field(key, id)}
      >
        {key === 'dose' && (
          <LastDose
            childId={id}
            name={form.field('name').value}
            editingId={base.id}
            onUse={form.field(key, id).onChange}
          />
        )}
      </TrackerField>
    ));
  };

  const fields = formFields(base.type);
  return (
    <Card group>
      <ChildChoice base={base} form={form} />
      {base.type === 'nursing' && isRunning(base) && (
        <Label size="small" tone="muted">
          The timer is running. Changing the minutes stops it.
        </Label>
      )}
      {fields.filter(({ key }) => key !== 'note').map(draw)}
      {base.data.dateOnly ? <DayField form={form} /> : <TimeFields type={base.type} form={form} />}
      {fields.filter(({ key }) => key === 'note').map(draw)}
    </Card>
  );
};
