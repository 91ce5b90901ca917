import { Box, Button, Group, Modal, Radio, SimpleGrid, Stack, Text, TextInput } from "@mantine/core";
import { isNotEmpty, useForm } from "@mantine/form";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoCloudUploadOutline } from "react-icons/io5";
import { useNavigate } from "react-router";
import { DialogButtons } from "~/components/dialog-buttons";
import { IconTile } from "~/components/icon-tile";
import { LanguageSelect } from "~/features/translations/language-select";
import classes from "./surveys.module.css";
import { BLANK_TEMPLATE, buildDefinition, TEMPLATES } from "./templates";
import { useCreateSurvey } from "./use-create-survey";

const TEMPLATE_LANGUAGE = "en";

interface NewSurveyDialogProps {
  onImport: () => void;
  onClose: () => void;
}

export function NewSurveyDialog({ onImport, onClose }: NewSurveyDialogProps): ReactNode {
  const navigate = useNavigate();
  const createSurvey = useCreateSurvey();
  const form = useForm({
    initialValues: { title: "", templateTitle: BLANK_TEMPLATE.title, language: TEMPLATE_LANGUAGE },
    validate: { title: isNotEmpty("Give the survey a title.") },
  });
  const { title, templateTitle, language } = form.values;
  const template = TEMPLATES.find((candidate) => candidate.title === templateTitle) ?? BLANK_TEMPLATE;
  const isBlank = template === BLANK_TEMPLATE;
  const creation = useMutation({
    mutationFn: () =>
      createSurvey(buildDefinition(template, title.trim(), isBlank ? language : TEMPLATE_LANGUAGE)),
    onSuccess: ({ id }) => navigate(`/surveys/${id}/design`),
  });

  function chooseTemplate(chosenTitle: string): void {
    const hasOwnTitle = title !== "" && title !== templateTitle;
    const suggestedTitle = chosenTitle === BLANK_TEMPLATE.title ? "" : chosenTitle;
    form.setValues({ templateTitle: chosenTitle, title: hasOwnTitle ? title : suggestedTitle });
  }

  return (
    <Modal opened size="lg" title="New survey" onClose={onClose}>
      <form onSubmit={form.onSubmit(() => creation.mutate())}>
        <Stack gap="md">
          <Group gap="sm" align="flex-start">
            <TextInput
              label="Title"
              placeholder="Street tree inventory"
              data-autofocus
              flex="2 1 13.75rem"
              {...form.getInputProps("title")}
            />
            {isBlank && (
              <LanguageSelect label="Language" flex="1 1 8.75rem" {...form.getInputProps("language")} />
            )}
          </Group>
          <Radio.Group label="Start from" value={templateTitle} onChange={chooseTemplate}>
            <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="xs">
              {TEMPLATES.map(({ title: optionTitle, description, icon }) => (
                <Radio.Card key={optionTitle} value={optionTitle} className={classes.template}>
                  <IconTile icon={icon} size={40} />
                  <span>
                    <Text span display="block" size="sm" fw={600}>
                      {optionTitle}
                    </Text>
                    <Text span display="block" size="xs" c="dimmed">
                      {description}
                    </Text>
                  </span>
                </Radio.Card>
              ))}
            </SimpleGrid>
          </Radio.Group>
          <DialogButtons>
            <Box flex={{ base: "1 1 100%", xs: 1 }}>
              <Button
                variant="subtle"
                px="xs"
                leftSection={<IoCloudUploadOutline size={18} aria-hidden />}
                onClick={onImport}
              >
                Import XLSForm
              </Button>
            </Box>
            <Button variant="default" onClick={onClose}>
              Cancel
            </Button>
            <Button type="submit" loading={creation.isPending}>
              Create survey
            </Button>
          </DialogButtons>
        </Stack>
      </form>
    </Modal>
  );
}
