export { SurveyScreen as default } from "@/features/survey/survey-screen";
