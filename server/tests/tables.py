from plana.core.database import Base, db


def load_all_rows():
    rows = {
        table.name: db.session.execute(table.select().order_by(*table.primary_key)).all()
        for table in Base.metadata.sorted_tables
    }
    db.session.commit()
    return rows
