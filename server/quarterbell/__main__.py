from quarterbell.cli import app

app(prog_name="quarterbell")
