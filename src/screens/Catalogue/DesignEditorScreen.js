import { addDays } from '@ponthuli/domain/dates.js';
import {
  designSchema,
  MAX_DESIGN_IMAGES,
} from '@ponthuli/domain/schemas/designs.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DateField,
  FormScreen,
  NumberField,
  TextField,
} from '../../components/forms';
import { ImageListField } from '../../components/forms/ImageField';
import {
  useCreateDesignMutation,
  useUpdateDesignMutation,
} from '../../features/catalogue/catalogueApi';
import { useStaffRole } from '../../features/session/sessionHooks';
import { useApiForm } from '../../hooks/useApiForm';
import { showSuccess } from '../../utils/messages';
import { getToday } from '../../utils/today';
import { DeleteDesignButton } from './components/DeleteDesignButton';

const DEFAULT_OFFER_DAYS = 14;

const createDefaultValues = design => ({
  title: '',
  imageUrls: [],
  weightG: null,
  purity: null,
  priceNote: null,
  validFrom: getToday(),
  validTo: addDays(getToday(), DEFAULT_OFFER_DAYS - 1),
  ...design,
});

/** params.design is the design to edit, or only { kind } for a new one. */
export const DesignEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { shopId } = useStaffRole();
  const { design } = route.params;
  const { id: designId, kind } = design;
  const [createDesign] = useCreateDesignMutation();
  const [updateDesign] = useUpdateDesignMutation();
  const [isDeleted, setIsDeleted] = useState(false);

  const form = useApiForm({
    schema: designSchema,
    defaultValues: createDefaultValues(design),
    onSubmit: async values => {
      const request = designId
        ? updateDesign({ designId, ...values })
        : createDesign({ shopId, ...values });
      await request.unwrap();
      showSuccess(t('catalogue.saved'));
      navigation.goBack();
    },
  });

  const handleDeleted = () => {
    form.reset(undefined, { keepDirtyValues: false });
    setIsDeleted(true);
  };

  // Leaves after the reset has rendered, so that the form does not ask about unsaved input.
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  return (
    <FormScreen
      form={form}
      title={t(`catalogue.${kind}.${designId ? 'edit' : 'add'}`)}
      submitLabel={t('common.save')}
    >
      <ImageListField
        name="imageUrls"
        label={t('catalogue.images.label')}
        hint={t('catalogue.images.hint', { maxCount: MAX_DESIGN_IMAGES })}
        maxCount={MAX_DESIGN_IMAGES}
      />
      <TextField
        name="title"
        label={t('catalogue.title')}
        placeholder={t(`catalogue.${kind}.titlePlaceholder`)}
      />
      {kind === 'offer' && (
        <>
          <DateField name="validFrom" label={t('catalogue.validFrom')} />
          <DateField
            name="validTo"
            label={t('catalogue.validTo')}
            hint={t('catalogue.validToHint')}
          />
        </>
      )}
      <NumberField
        name="weightG"
        label={t('catalogue.weightInGrams')}
        inputMode="decimal"
        isOptional
      />
      <TextField
        name="purity"
        label={t('catalogue.purity')}
        placeholder={t('catalogue.purityPlaceholder')}
        autoCapitalize="characters"
        isOptional
      />
      <TextField
        name="priceNote"
        label={t('catalogue.priceNote')}
        placeholder={t(`catalogue.${kind}.notePlaceholder`)}
        multiline
        isOptional
      />
      {designId && (
        <DeleteDesignButton design={design} onDeleted={handleDeleted} />
      )}
    </FormScreen>
  );
};
