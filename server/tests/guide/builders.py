BODY = "![A rip](rip.svg)\n\n1. **Float**\n   Then [call 000](tel:000)."


def build_svg(content='<circle r="9"/>'):
    return f'<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 360 180">{content}</svg>'


def build_article_text(body=BODY, **overrides):
    fields = {"topic": "rips", "title": "Rips", "summary": "Rips: float", "order": 1, "version": 1}
    lines = [f"{key}: {value}" for key, value in (fields | overrides).items() if value is not None]
    return "\n".join(["---", *lines, "---", "", body, ""])


class GuideDirectory:
    def __init__(self, path, cli):
        self.path = path
        self.cli = cli
        (path / "articles").mkdir()
        (path / "images").mkdir()

    def write_article(self, article_id, **overrides):
        text = build_article_text(topic=article_id, **overrides)
        (self.path / "articles" / f"{article_id}.md").write_text(text, encoding="utf-8")

    def write_image(self, name, content='<circle r="9"/>'):
        (self.path / "images" / name).write_text(build_svg(content), encoding="utf-8")

    async def run_import(self, *options, exit_code=0):
        result = await self.cli.run_command("import", "guide", self.path, *options)
        assert result.exit_code == exit_code, result.output
        return result.output

    async def fetch_versions(self):
        return dict(await self.cli.fetch_rows("SELECT id, version FROM guide_articles"))
